const INDENT = '    ';

/** The last place within `columns` to break before an operator, in as few brackets as possible. */
function bestBreak(row: string, columns: number, openBrackets: number): number | undefined {
  let [depth, leastDepth] = [openBrackets, Infinity];
  let best: number | undefined;
  for (let at = 0; at <= columns; at++) {
    depth += Number(row[at] === '(') - Number(row[at] === ')');
    if (at > columns / 3 && depth <= leastDepth && /^ [+−×/→] /.test(row.slice(at, at + 3)))
      [best, leastDepth] = [at, depth];
  }
  return best;
}

function wrap(row: string, columns: number, openBrackets = 0): string[] {
  const at = row.length > columns ? bestBreak(row, columns, openBrackets) : undefined;
  if (at === undefined) return [row];
  const head = row.slice(0, at);
  const stillOpen = openBrackets + head.split('(').length - head.split(')').length;
  return [head, ...wrap(INDENT + row.slice(at + 1), columns, stillOpen)];
}

/** Breaks a long line of working as one would on paper: before its = and ≈ signs, and then before operators. */
export function setOut(line: string, columns: number): string {
  const [subject, ...sides] = line.split(/(?= [=≈] )/);
  const rows = [subject];
  for (const side of sides) {
    const row = rows[rows.length - 1];
    if (row.length <= INDENT.length || row.length + side.length <= columns) rows[rows.length - 1] += side;
    else rows.push(` ${side}`);
  }
  return rows.flatMap((row) => wrap(row, Math.max(columns, 4 * INDENT.length))).join('\n');
}
