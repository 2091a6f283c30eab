/** Most of the best pets are dragons, so the dragon comes in every accent colour. Made by build/dragons.js. */
export const DRAGONS: Record<string, number> = {
  '#e2605f': require('../../../../generated/dragon-e2605f.webp'),
  '#b5507c': require('../../../../generated/dragon-b5507c.webp'),
  '#f2853f': require('../../../../generated/dragon-f2853f.webp'),
  '#f4ab82': require('../../../../generated/dragon-f4ab82.webp'),
  '#ebbd3c': require('../../../../generated/dragon-ebbd3c.webp'),
  '#a5ce58': require('../../../../generated/dragon-a5ce58.webp'),
  '#55b87a': require('../../../../generated/dragon-55b87a.webp'),
  '#43bdb2': require('../../../../generated/dragon-43bdb2.webp'),
  '#74cdf0': require('../../../../generated/dragon-74cdf0.webp'),
  '#5590e6': require('../../../../generated/dragon-5590e6.webp'),
  '#8c8ff0': require('../../../../generated/dragon-8c8ff0.webp'),
  '#ae79dd': require('../../../../generated/dragon-ae79dd.webp'),
  '#f187b5': require('../../../../generated/dragon-f187b5.webp'),
  '#ab7a55': require('../../../../generated/dragon-ab7a55.webp'),
  '#b4c0d0': require('../../../../generated/dragon-b4c0d0.webp'),
  '#65598f': require('../../../../generated/dragon-65598f.webp'),
}
