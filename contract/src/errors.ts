import * as v from 'valibot';

/** The body of every failed request. */
export const errorBodySchema = v.object({
  error: v.object({ code: v.picklist(['notFound', 'internal']), message: v.string() }),
});

export type ErrorBody = v.InferOutput<typeof errorBodySchema>;
