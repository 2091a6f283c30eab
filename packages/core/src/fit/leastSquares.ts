const ITERATIONS = 25
/** The equations are linear only near the present guess, so one step may go only so far. */
const MAX_STEP = 0.7

const dot = (a: Float64Array, b: Float64Array): number => {
  let sum = 0
  for (let index = 0; index < a.length; index++) sum += a[index]! * b[index]!
  return sum
}

/** Sparse weighted least squares: one Gauss-Newton step at a time, by preconditioned conjugate gradients. */
export class LeastSquares {
  private readonly unknowns: number[] = []
  private readonly slopes: number[] = []
  private readonly ends: number[] = []
  private readonly weights: number[] = []
  private terms = 0
  private rows = 0
  private readonly downhill: Float64Array
  private readonly curvature: Float64Array

  constructor(readonly guess: Float64Array) {
    this.downhill = new Float64Array(guess.length)
    this.curvature = new Float64Array(guess.length)
  }

  /** Adds to the open equation how fast its error grows with one unknown. */
  term(unknown: number, slope: number): this {
    this.unknowns[this.terms] = unknown
    this.slopes[this.terms++] = slope
    return this
  }

  /** Ends the open equation, whose error should be zero. */
  close(error: number, weight: number): void {
    for (let term = this.rows && this.ends[this.rows - 1]!; term < this.terms; term++) {
      this.downhill[this.unknowns[term]!]! -= weight * this.slopes[term]! * error
      this.curvature[this.unknowns[term]!]! += weight * this.slopes[term]! ** 2
    }
    this.weights[this.rows] = weight
    this.ends[this.rows++] = this.terms
  }

  /** Adds the belief that an unknown is `value`, give or take `spread`. */
  pull(unknown: number, value: number, spread: number): void {
    this.term(unknown, 1).close(this.guess[unknown]! - value, spread ** -2)
  }

  /** Moves the guess to where the equations balance best, and forgets them. */
  step(): void {
    const { guess, downhill, curvature } = this
    const scaled = (): Float64Array => downhill.map((pull, index) => pull && pull / curvature[index]!)
    const move = new Float64Array(guess.length)
    const direction = scaled()
    let left = dot(downhill, direction)
    for (let turn = 0; turn < ITERATIONS && left > 1e-12; turn++) {
      const response = this.responseTo(direction)
      const length = left / dot(direction, response)
      for (let index = 0; index < guess.length; index++) {
        move[index]! += length * direction[index]!
        downhill[index]! -= length * response[index]!
      }
      const [next, before] = [scaled(), left]
      left = dot(downhill, next)
      for (let index = 0; index < guess.length; index++) direction[index] = next[index]! + (left / before) * direction[index]!
    }
    move.forEach((distance, index) => (guess[index]! += Math.max(-MAX_STEP, Math.min(MAX_STEP, distance))))
    this.terms = this.rows = 0
    downhill.fill(0)
    curvature.fill(0)
  }

  private responseTo(direction: Float64Array): Float64Array {
    const { unknowns, slopes, ends, weights, rows } = this
    const response = new Float64Array(direction.length)
    for (let row = 0, start = 0; row < rows; start = ends[row++]!) {
      const end = ends[row]!
      let change = 0
      for (let term = start; term < end; term++) change += slopes[term]! * direction[unknowns[term]!]!
      change *= weights[row]!
      for (let term = start; term < end; term++) response[unknowns[term]!]! += slopes[term]! * change
    }
    return response
  }
}
