import { hash } from 'node:crypto'

export const hashOf = (data: string | Buffer): string => hash('sha256', data, 'base64url')
