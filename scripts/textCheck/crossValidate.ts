import { judge, REFUSED_FROM, SURE_FROM } from '../../packages/core/src/safety/text/model'
import { trainingLines } from './lines'
import { train } from './train'

const FOLDS = 5

const lines = trainingLines()
const judged = Array.from({ length: FOLDS }).flatMap((_, fold) => {
  const model = train(lines.filter(({ row }) => row % FOLDS !== fold))
  return lines.filter(({ row }) => row % FOLDS === fold).map((line) => ({ ...line, score: judge(line.words, model)?.score ?? 0 }))
})

for (const { text, kind, score } of judged)
  if (score >= REFUSED_FROM === !kind) console.log(`${score.toFixed(1)}\t${kind ?? 'ordinary'}\t${text}`)

for (const isUnsafe of [true, false]) {
  const scores = judged.filter(({ kind }) => !kind !== isUnsafe).map(({ score }) => score)
  const share = (least: number): string =>
    `${((100 * scores.filter((score) => score >= least).length) / scores.length).toFixed(1)}%`
  console.log(
    `${scores.length} ${isUnsafe ? 'unsafe' : 'ordinary'} lines: ${share(REFUSED_FROM)} refused, ${share(SURE_FROM)} surely`
  )
}
