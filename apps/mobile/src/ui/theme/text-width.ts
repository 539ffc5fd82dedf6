/** A little over the true width in ems of bold system digits, so a figure's size is known without measuring the text. */
export const emWidth = (figure: string) =>
  [...figure].reduce((sum, letter) => sum + (/[.,\s]/.test(letter) ? 0.3 : /[A-Z%]/.test(letter) ? 0.8 : 0.68), 0);
