export { wishedItemIds } from './store'
export { default as WishNoticeSwitch } from './WishNoticeSwitch'
export { default as WishService } from './WishService'
export { default as WishStar } from './WishStar'
