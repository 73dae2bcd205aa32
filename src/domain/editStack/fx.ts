import * as v from 'valibot';

export const fxSchema = v.strictObject({
  type: v.picklist(['grain', 'halation', 'bloom', 'gate', 'leak', 'fisheye', 'prism', 'vhs', 'zoom']),
  params: v.optional(v.record(v.string(), v.number()), {}),
});
