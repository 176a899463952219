/** Returns the percentage rounded to one decimal, or null when totalCount is 0. */
export function calculatePercentage(count, totalCount) {
  if (totalCount === 0) {
    return null;
  }
  // Dividing first would turn an exact half, such as 201 of 400, into 50.249….
  return Math.round((count * 1000) / totalCount) / 10;
}

/** Returns null when numbers is empty. */
export function calculateMedian(numbers) {
  if (numbers.length === 0) {
    return null;
  }
  const sortedNumbers = Float64Array.from(numbers).sort();
  const middleIndex = (numbers.length - 1) / 2;
  return (sortedNumbers[Math.floor(middleIndex)] + sortedNumbers[Math.ceil(middleIndex)]) / 2;
}
