import { AGES, HARMLESS_PHRASES } from './remarks'

/** The words that name no count, form or side, by how they bind. An underscore joins the words of a phrase. */
export const TALK = {
  /** May stand inside an item: "2 of the full grown owls". Values do not depend on age. */
  glue: `a an the of ${AGES}`,

  /** Glue before an item, and a remark elsewhere. */
  describing: `pet this that these those some any good nice cute cool pretty beautiful lovely precious beloved ugly new old first spare
    fav fave favorite favourite amazing awesome bad decent random preppy legendary rare whole entire high_tier mid_tier low_tier`,

  /** May stand anywhere, and says nothing. */
  filler: `wfl pls plz pl please thanks thank_you thank_u thx ty tysm tyvm tia lol lmao lmfao haha hahaha hehe omg omgosh hi hii hey
    hello heya hiya yo guys yall everyone everybody chat bro bruh bruv dude man ok okay k um uh hm hmm eh oh ah ugh yay wow yeah yea
    yep so well like just really rlly literally actually honestly basically finally currently already still even kinda totally
    rn right_now now today todays tonight yesterday earlier recently asap btw tbh ngl imo fyi ig istg lowkey fr_fr frfr for_real 4_real no_cap ong
    tho though too as_well then so_far anyway anyways 2day atm smh oof yikes rip gg aw aww eek ahh xd uwu owo ily xx xo xoxo qty
    quantity in_return in_exchange in_total last_night last_week this_morning the_other_day at_all yet sm the_one only wait sorry sry no_way you_all u_all
    oml yk damn dang gosh bestie girlies mhm yup woah whoa`,

  /** Joins a trader to what they do: "they are going to give". */
  link: `to in on at by from up away back side do does did will gonna going_to wanna want_to wants_to wanted_to need_to needs_to have_to
    has_to looking_to trying_to tryna about_to willing_to be been being am what here heres but while whereas`,
  copula: 'is are was were its thats theres looks seems',

  /** What follows may not be so. */
  hedge: 'should shld shud would would_be wld could can may might shall if whether wyd',

  /** Talk about the trade. It ends what was being said, so "they think owl" does not make the owl theirs. See `remarks.ts`. */
  remark: `${HARMLESS_PHRASES} it this_one about than as since after lost upgrade upgraded downgrade downgraded finished`,
}
