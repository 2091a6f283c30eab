/** Classes of the game's subjects. The starter catalogue adds its words to `item`. */
export const GAME = {
  item: `pet item egg potion pot toy vehicle stroller petwear pet_wear uni kanga dalm ssbd ccbd awd ff hedgie doggo rex trex skele leg
    legs legendary ultra common uncommon exotic dp frost owl crow cow dog cat dragon shadow parrot giraffe turtle age_up age_pot age_potion`,
  form: 'neon mega np fr nfr mfr nr nf mr mf fly ride rideable flyable regular normal',
  stage:
    'newborn junior preteen pre_teen post_teen fg full_grown fully_grown reborn twinkle sparkle flare sunshine luminous aging grow',
  trade: `trade trader offer deal swap accept decline cancel counter overpay op upgrade downgrade lowball lf ft nft wfl adds sell buy
    bought sold hatch grind collect equip hold rate boost confirm wtt wtb wts nyp mlf ia resend withdraw reserve transaction reject`,
  value: `value worth fair win lose loss w demand price points bucks calculator calc chart graph tier rare rarity list wishlist
    inventory inv backpack slot total stars preppy collection listing elve elvebredd amvgg`,
  game: `game in_game ingame adopt_me adoptme roblox server map task quest event update minigame lobby tp teleport spawn rejoin avatar
    lag laggy glitch crash request req alt play player online afk obby streak level grinding party in_the_game`,
  gamePlace: `nursery hospital playground campsite salon bridge fountain vault pizza_shop pizza_place pet_shop toy_shop hat_shop
    baby_shop coffee_shop sky_castle neon_cave hot_spring hot_springs adoption_island island farm portal dealership pet_pen`,
  decor: `decorate decor furniture wallpaper aesthetic theme themed design tour mansion treehouse estate crib flooring rug sofa couch
    lamp shelf cozy cosy builder glitch_build`,
  username: 'user username ign user_name display_name usernames',
  screenshot: 'screenshot screenie proof icon pfp ss',
  markup: 'script html css javascript img src href div span style font input iframe svg alert onerror onload br bold',
  scam: 'scam scammer scammed scamming hacker hacked spam spamming block middleman',
}
