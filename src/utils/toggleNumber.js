/** Returns `numbers` with `number` removed if present and added if not, in ascending order. */
export function toggleNumber(numbers, number) {
  if (numbers.includes(number)) {
    return numbers.filter(other => other !== number);
  }
  return [...numbers, number].sort((first, second) => first - second);
}
