/** Rounds half up to one decimal. `toFixed` alone would show an average of 4.35 as 4.3. */
export function roundRating(rating: number): number {
  return Math.round(rating * 10) / 10;
}
