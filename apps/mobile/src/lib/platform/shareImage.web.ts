import type { View } from 'react-native'

const SCALE = 3
const BORDER_COLORS = ['borderTopColor', 'borderRightColor', 'borderBottomColor', 'borderLeftColor', 'borderTopColor'] as const

type Pen = CanvasRenderingContext2D

/** Word by word, where the browser has laid each one out. */
const drawText = (pen: Pen, text: Text, style: CSSStyleDeclaration): void => {
  pen.font = `${style.fontWeight} ${style.fontSize} ${style.fontFamily}`
  pen.fillStyle = style.color
  const range = document.createRange()
  for (const { 0: word, index } of text.data.matchAll(/[^\s-]+-?|-/g)) {
    range.setStart(text, index)
    range.setEnd(text, index + word.length)
    const { left, top } = range.getBoundingClientRect()
    pen.fillText(word, left, top + pen.measureText(word).fontBoundingBoxAscent)
  }
}

const drawBox = (pen: Pen, { x, y, width, height }: DOMRect, style: CSSStyleDeclaration): void => {
  pen.beginPath()
  pen.roundRect(x, y, width, height, Math.min(parseFloat(style.borderTopLeftRadius), height / 2))
  pen.fillStyle = style.backgroundColor
  pen.fill()
  if (style.overflow !== 'visible') pen.clip()
  if (!parseFloat(style.borderTopWidth)) return

  const ring = pen.createConicGradient(-Math.PI / 2, x + width / 2, y + height / 2)
  BORDER_COLORS.forEach((edge, at) => ring.addColorStop(at / 4, style[edge]))
  pen.strokeStyle = ring
  pen.lineWidth = parseFloat(style.borderTopWidth)
  pen.stroke()
}

const drawImage = (pen: Pen, image: HTMLImageElement, { x, y, width, height }: DOMRect): void => {
  const scale = Math.min(width / image.naturalWidth, height / image.naturalHeight)
  const [fitWidth, fitHeight] = [image.naturalWidth * scale, image.naturalHeight * scale]
  pen.drawImage(image, x + (width - fitWidth) / 2, y + (height - fitHeight) / 2, fitWidth, fitHeight)
}

const draw = (pen: Pen, element: Element): void => {
  const style = getComputedStyle(element)
  const box = element.getBoundingClientRect()
  pen.save()
  pen.globalAlpha *= Number(style.opacity)
  drawBox(pen, box, style)
  if (element instanceof HTMLImageElement && element.naturalWidth > 0) drawImage(pen, element, box)
  element.childNodes.forEach((child) => {
    if (child instanceof Text) drawText(pen, child, style)
    else if (child instanceof Element) draw(pen, child)
  })
  pen.restore()
}

/**
 * Downloads a picture of a view made of boxes, text and images.
 * view-shot's web version would put html2canvas in the bundle that every visitor loads.
 */
export const shareImage = async (view: View, name: string): Promise<void> => {
  const element = view as unknown as Element
  await Promise.allSettled(Array.from(element.querySelectorAll('img'), (image) => image.decode()))
  const { x, y, width, height } = element.getBoundingClientRect()
  const canvas = Object.assign(document.createElement('canvas'), { width: width * SCALE, height: height * SCALE })
  const pen = canvas.getContext('2d')!
  pen.setTransform(SCALE, 0, 0, SCALE, -x * SCALE, -y * SCALE)
  draw(pen, element)
  Object.assign(document.createElement('a'), { href: canvas.toDataURL(), download: `${name}.png` }).click()
}
