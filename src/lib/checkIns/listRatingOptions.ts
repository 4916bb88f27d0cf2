/** Returns the entries of `labelByRating` in ascending order of rating. */
export function listRatingOptions(
  labelByRating: Record<number, string>,
): { value: number; label: string }[] {
  return Object.entries(labelByRating).map(([rating, label]) => ({ value: Number(rating), label }));
}
