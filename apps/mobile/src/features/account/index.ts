export { default as AccountService } from './AccountService'
