import type { Catalogue } from '../../catalogue/item'
import type { TradeLine, TradeSides } from '../../trades/lines'
import { formOf } from '../../values/forms'
import { encodeTrade } from './tradeCode'

/** Starts the verdict line, so that the reader can pass over it in any wording or language. */
const VERDICT_MARK = '⚖️'

/** That line, or one such as "Verdict: Win" or "Lose by 12%", anywhere below the first line. */
export const VERDICT_LINE = /\n[ \t]*(?:⚖|verdict\b|(?:win|fair|lose)\b(?=.*%)).*/gi

/** A link as `tradeLinkOf` writes it, with its code as the first group. */
export const TRADE_LINK = /(?:https?:\/\/\S*?\/|pettrade:\/\/\/?)check\/([\w-]*)\S*/i

/** `origin` is the web app's address, such as "https://example.com". Without one the link opens the installed app. */
export const tradeLinkOf = (sides: TradeSides, origin?: string): string =>
  `${origin ? origin.replace(/\/+$/, '') : 'pettrade:/'}/check/${encodeTrade(sides)}`

/** A line as traders write it: "2x FR Frost Dragon". */
export const lineTextOf = (line: TradeLine, catalogue: Catalogue): string => {
  const item = catalogue.byId.get(line.itemId)
  return [line.qty > 1 && `${line.qty}x`, item?.category === 'pet' && formOf(line), item?.name ?? line.itemId]
    .filter(Boolean)
    .join(' ')
}

export interface TradeTextOptions {
  /** A sentence in the app's words. */
  verdict?: string
  link?: string
}

/** The trade as plain text, which `readTypedTrade` reads back to the same trade. */
export const tradeTextOf = (sides: TradeSides, catalogue: Catalogue, { verdict, link }: TradeTextOptions = {}): string => {
  const list = (lines: TradeLine[]): string => lines.map((line) => lineTextOf(line, catalogue)).join(', ')
  const verdictLine = verdict && `${VERDICT_MARK} ${verdict.replace(/\s+/g, ' ')}`
  return [`Me: ${list(sides.give)}`, `Them: ${list(sides.get)}`, verdictLine, link].filter(Boolean).join('\n')
}
