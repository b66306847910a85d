import { PROBLEMS } from './problems/index.js';

/** The English sentence for a problem. The app translates the same code and params itself. */
export const describeProblem = ({ code, params }) =>
  (PROBLEMS[code]?.en ?? code).replace(/{{(\w+)[^}]*}}/g, (_, name) => params?.[name] ?? '');

/** Bad input or a broken rule: an answer for the user, not a fault of the program. */
export class Refusal extends Error {
  constructor(code, { field, params } = {}) {
    super(describeProblem({ code, params }));
    this.name = 'Refusal';
    this.code = PROBLEMS[code]?.kindOf ?? code;
    this.status = PROBLEMS[code]?.status ?? 400;
    this.problems = [{ code, field, params }];
  }

  /** One refusal for several problems; the first gives it its code. */
  static of(problems) {
    const refusal = new Refusal(problems[0].code, problems[0]);
    refusal.problems = problems;
    return refusal;
  }

  /** The `error` of an HTTP answer. */
  toJSON() {
    const named = this.problems.filter((problem) => problem.field).reverse();
    const fields = Object.fromEntries(named.map((each) => [each.field, describeProblem(each)]));
    const lockedUntil = this.problems[0].params?.lockedUntil;
    return {
      code: this.code,
      message: this.message,
      ...(lockedUntil && { lockedUntil }),
      ...(named.length > 0 && { fields }),
      problems: this.problems,
    };
  }
}
