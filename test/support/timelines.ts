import { parseEditStack } from '../../src/domain/editStack/editStack';

/** Returns a timeline of `source`, with one clip for each entry of `clipFields`. */
export function createTimelineStack(source, clipFields, stackFields = {}) {
  const clips = clipFields.map(({ trim, ...fields }, index) => ({
    id: `clip${index}`,
    source,
    editStack: { trim },
    ...fields,
  }));
  return parseEditStack({ ...stackFields, clips });
}
