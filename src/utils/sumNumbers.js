export function sumNumbers(numbers) {
  return numbers.reduce((total, number) => total + number, 0);
}
