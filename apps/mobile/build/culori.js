// What Uniwind gets for its colour library (see metro.config.js). Styles compile to hex, so RGB is the one space that it needs.
import { modeRgb, useMode as register } from 'culori/fn'

export { formatHex, formatHex8, interpolate, parse } from 'culori/fn'

register(modeRgb)
