/**
 * Returns the column of each row of the square matrix `costs` that minimizes the total cost.
 * This is the Hungarian algorithm with potentials, which takes O(n³).
 */
export function solveAssignment(costs: number[][]): number[] {
  const size = costs.length;
  // Each augmenting path starts from this extra column, which holds the row being added.
  const rootColumn = size;
  const rowPotentials = new Array<number>(size).fill(0);
  const columnPotentials = new Array<number>(size + 1).fill(0);
  const rowByColumn = new Array<number>(size + 1).fill(-1);
  const previousColumns = new Array<number>(size).fill(rootColumn);

  /** Fills `previousColumns` with the cheapest path to a free column, and returns that column. */
  function findAugmentingPath(): number {
    const slacks = new Array<number>(size + 1).fill(Infinity);
    const isVisited = new Array<boolean>(size + 1).fill(false);
    let current = rootColumn;
    while (rowByColumn[current] !== -1) {
      isVisited[current] = true;
      const row = rowByColumn[current];
      let next = -1;
      for (let column = 0; column < size; column++) {
        if (isVisited[column]) continue;
        const slack =
          costs[row][column] - rowPotentials[row] - columnPotentials[column];
        if (slack < slacks[column]) {
          slacks[column] = slack;
          previousColumns[column] = current;
        }
        if (next === -1 || slacks[column] < slacks[next]) next = column;
      }
      const minSlack = slacks[next];
      for (let column = 0; column <= size; column++) {
        slacks[column] -= minSlack;
        if (!isVisited[column]) continue;
        rowPotentials[rowByColumn[column]] += minSlack;
        columnPotentials[column] -= minSlack;
      }
      current = next;
    }
    return current;
  }

  for (let row = 0; row < size; row++) {
    rowByColumn[rootColumn] = row;
    let column = findAugmentingPath();
    while (column !== rootColumn) {
      rowByColumn[column] = rowByColumn[previousColumns[column]];
      column = previousColumns[column];
    }
  }
  return costs.map((_, row) => rowByColumn.indexOf(row));
}
