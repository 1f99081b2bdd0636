import { CholeskyDecomposition, Matrix } from 'ml-matrix';

const DIFFERENCE_STEP = 1e-5;
const COST_TOLERANCE = 0.004;
const INITIAL_DAMPING = 0.02;
const MAX_DAMPING_ATTEMPTS = 8;

export type ResidualFunction = (variables: number[]) => number[];

/**
 * Returns the residual function that is valid near `variables`. Inequality constraints enter and
 * leave between calls, so the row count may differ from one returned function to the next.
 */
export type ResidualSelector = (variables: number[]) => ResidualFunction;

interface Estimate {
  variables: number[];
  computeResiduals: ResidualFunction;
  residuals: number[];
  cost: number;
}

function computeDotProduct(left: number[], right: number[]): number {
  let sum = 0;
  for (let index = 0; index < left.length; index++) sum += left[index] * right[index];
  return sum;
}

function evaluateEstimate(selectResiduals: ResidualSelector, variables: number[]): Estimate {
  const computeResiduals = selectResiduals(variables);
  const residuals = computeResiduals(variables);
  const cost = computeDotProduct(residuals, residuals) + computeDotProduct(variables, variables);
  return { variables, computeResiduals, residuals, cost };
}

function computeJacobian({ variables, residuals, computeResiduals }: Estimate): number[][] {
  const columns = variables.map((value, index) =>
    computeResiduals(variables.with(index, value + DIFFERENCE_STEP)),
  );
  return residuals.map((residual, row) =>
    columns.map((column) => (column[row] - residual) / DIFFERENCE_STEP),
  );
}

/** Solves the damped normal equations in dual form, as there are fewer residuals than variables. */
function computeNextVariables(estimate: Estimate, jacobian: number[][], damping: number): number[] {
  const centre = estimate.variables.map((value) => (value * damping) / (1 + damping));
  const gramMatrix = new Matrix(jacobian.length, jacobian.length);
  for (let row = 0; row < jacobian.length; row++) {
    for (let column = 0; column <= row; column++) {
      const product = computeDotProduct(jacobian[row], jacobian[column]);
      gramMatrix.set(column, row, product);
      gramMatrix.set(row, column, row === column ? product + 1 + damping : product);
    }
  }
  const targets = jacobian.map(
    (gradient, row) =>
      computeDotProduct(gradient, estimate.variables) / (1 + damping) - estimate.residuals[row],
  );
  const multipliers = new CholeskyDecomposition(gramMatrix).solve(Matrix.columnVector(targets));
  return centre.map((value, column) =>
    jacobian.reduce(
      (sum, gradient, row) => sum + gradient[column] * multipliers.get(row, 0),
      value,
    ),
  );
}

/** Minimises |residuals|² + |variables|² by Levenberg-Marquardt, starting from zero. */
export function solveLeastSquares(
  selectResiduals: ResidualSelector,
  variableCount: number,
  maxIterations: number,
): number[] {
  let best = evaluateEstimate(selectResiduals, new Array<number>(variableCount).fill(0));
  let damping = INITIAL_DAMPING;
  for (let iteration = 0; iteration < maxIterations && best.cost > COST_TOLERANCE; iteration++) {
    const previous = best;
    const jacobian = computeJacobian(previous);
    for (let attempt = 0; attempt < MAX_DAMPING_ATTEMPTS && best === previous; attempt++) {
      const variables = computeNextVariables(previous, jacobian, damping);
      const candidate = evaluateEstimate(selectResiduals, variables);
      if (candidate.cost < previous.cost) best = candidate;
      damping = best === candidate ? damping / 6 : damping * 5 + 0.5;
    }
    if (previous.cost - best.cost < COST_TOLERANCE) break;
  }
  return best.variables;
}
