/** Breaks a long line of working before its = and ≈ signs, as one would on paper. */
export function setOut(line: string, columns: number): string {
  const [subject, first = '', ...rest] = line.split(/(?= [=≈] )/);
  let text = subject;
  let used = subject.length;
  for (const part of [first, ...rest]) {
    const staysWithSymbol = text === subject && subject.length <= 4;
    const fits = part === '' || staysWithSymbol || used + part.length <= columns;
    text += fits ? part : `\n ${part}`;
    used = (fits ? used : 1) + part.length;
  }
  return text;
}
