import { writeFileSync } from 'node:fs'
import { trainingLines } from './lines'
import { train } from './train'

const MODEL_FILE = new URL('../../packages/core/data/textModel.json', import.meta.url)

writeFileSync(MODEL_FILE, `${JSON.stringify(train(trainingLines()))}\n`)
