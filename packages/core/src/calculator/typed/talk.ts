/** Remarks that weigh a trade up or ask for an answer. Unlike the rest, they cannot be about whether an item is in it. */
export const OPINIONS = `is_this is_it is_that was_this was_it was_that or_not or_no or_nah yes_or_no yay_or_nay y_n why_not
  worth_it need_help need_advice need_opinions am_i_right is_this_right w l win wins won winning fair
  unfair lose loses loss losing loose op overpay overpaying overpaid underpay underpaying underpaid over
  under upgrade downgrade profit value values demand deal steal help advice opinion opinions thoughts lmk
  tell rate vote poll comment comments answer question know confused nervous scared worried excited happy
  torn regret decide love loves better best worse worst great fine enough quick quickly fast hurry urgent
  how hows dm dms pm add_me rising dropping stable interested
  idk honest much high low do_it get_scammed which_side`

/** The words that name no count, form or side, by how they bind. An underscore joins the words of a phrase. */
export const TALK = {
  /** May stand inside an item: "2 of the full grown owls". Values do not depend on age. */
  glue: 'a an the of fg full_grown fully_grown fullgrown newborn new_born junior pre_teen post_teen teen preteen postteen aged',

  /** Glue before an item, and a remark elsewhere. */
  describing: `pet this that these those some any good nice cute cool pretty beautiful lovely precious beloved ugly new old only spare
    fav fave favorite favourite amazing awesome bad decent random preppy legendary rare whole entire high_tier mid_tier low_tier`,

  /** May stand anywhere, and says nothing. */
  filler: `wfl pls plz pl please thanks thank_you thank_u thx ty tysm tyvm tia lol lmao lmfao haha hahaha hehe omg omgosh hi hii hey
    hello heya hiya yo guys yall everyone everybody chat bro bruh bruv dude man ok okay k um uh hm hmm eh oh ah ugh yay wow yeah yea
    yep so well like just really rlly literally actually honestly basically finally currently already still even kinda totally
    rn right_now now today tonight yesterday earlier recently asap btw tbh ngl imo fyi ig istg lowkey fr_fr frfr for_real 4_real no_cap ong
    tho though too as_well then so_far anyway anyways 2day atm smh oof yikes rip gg aw aww eek ahh tmr xd uwu owo ily xx xo xoxo qty quantity in_return in_exchange in_total`,

  /** Joins a trader to what they do: "they are going to give". */
  link: `to in on at by from up away back side do does did will gonna going_to wanna want_to wants_to wanted_to need_to have_to
    has_to looking_to trying_to tryna about_to willing_to be been being am what here heres but while whereas`,
  copula: 'is are was were its thats theres looks seems make_it make_that make_them',

  /** What follows may not be so. */
  hedge: 'should shld shud would would_be wld could can may might shall if whether wyd',

  /** Talk about the trade. It ends what was being said, so "they think owl" does not make the owl theirs. */
  remark: `${OPINIONS}
    it itself go_first no_one adopt_me adoptme roblox discord reddit tiktok lost scam scams scammed scammer scammers ripped
    helping helps thought think thinks thinking knows knew idek dunno told let lets say see look looking check checking
    reply wondering wonder curious sure unsure sad mad upset crying shaking stuck deciding loved likes liked hate hates miss
    hope hoping wish feel feeling felt believe guess mean sorry sry appreciate appreciated yes nah nope more less most very
    super rly wait waiting pending done made make making why when where which whats because bc cuz cause coz since about than as
    out off again ever always soon ago time day days week night morning game server inventory inv ping message post pic picture
    screenshot proof title edit update other_people context advance reading beginner noob people ppl go going goes went
    hard easy crazy insane dumb stupid smart wrong mistake idea else something anything nothing rude hard_to_trade htt serious
    bye gn gm gtg brb cya follow subscribe b4 before after later until till once leave leaves leaving join joined online
    offline afk lag rejoin came come comes found find saw seen heard hear read try tried trying start started finish finished
    stop play playing played grind grinding saving saved spent work worked ages forever school homework dinner lunch bed sleep
    tomorrow weekend channel video vid stream live giveaway site website calculator app list according apparently probably prob
    definitely def defo seriously obviously clearly barely quite bit lot alot way such many agree disagree trust trusted legit
    real fake sus weird funny annoying boring kind sweet lucky unlucky proud glad thankful grateful tired bored desperate
    obsessed stressed panicking screaming dying dead cry laugh smile dilemma choice decision chance point reason problem story
    experts expert pros pro traders players folks besties gang fam peeps team interesting matter care cares mind worry remember
    forgot understand explain suggest recommend prefer popular hype trend rise rises drops gaining cheap expensive rich poor
    close massive slight slightly solid clean epic cooked cook slay sheesh`,
}
