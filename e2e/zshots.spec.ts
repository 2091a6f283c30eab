import { test } from './support/fixtures'
import * as A from './support/audit'
const D='/tmp/team/shots/calculator/'
test('shots', async ({ device }) => {
  test.setTimeout(150000)
  const page = await device(null, '/calculator', { viewport:{width:390,height:844}, deviceScaleFactor:1 })
  let n=10
  const shot=async()=>{await page.waitForTimeout(500);await page.screenshot({path:D+'b'+(n++)+'.png'})}
  const b=(name)=>page.getByRole('button',{name,exact:typeof name==='string'}).last()
  const type=async(t)=>{await b('Type or paste').tap();await page.getByRole('textbox').fill(t);await b('Check this trade').tap()}
  await b('Type or paste').waitFor(); await shot()
  await b('Add to You get').tap(); await b(/^FR Owl/).tap(); await b('Done').tap(); await shot()
  await b('My items').tap(); await b('Paste a list').waitFor(); await shot(); await b('Paste a list').tap()
  await page.getByRole('textbox').fill('fr frost, fr crow, fr parrot, 2 neon cows, 15 ride pots, fr turtle, nfr kangaroo, 3 fossil eggs, fr evil uni, dog'); await shot()
  await b('Add to My items').tap(); await page.getByRole('checkbox').first().tap(); await shot()
  await b(/^N Cow/).tap(); await shot(); await b('Save').tap(); await b('Back').tap()
  await b('Build my offer').tap(); await shot(); await b('Close').tap()
  await b('Add to You give').tap(); await shot()
  await page.emulateMedia({colorScheme:'dark'})
  await page.getByRole('radio',{name:'My items'}).tap(); await shot(); await b('Done').tap()
  await b('Swap sides').tap(); await shot()
  await type('fr crow for 3 fr evil uni'); await shot()
  await page.emulateMedia({colorScheme:'light'})
  await page.setViewportSize({width:320,height:692}); await type('fr frost, nfr ssbd for 3 fr turtles, fr kangaroo'); await shot()
})
