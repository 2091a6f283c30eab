import { MAX_WATCHED, SUBJECT_CHANGED, WATCH, type Subject, type SubjectChange } from '@pet-trade/core/api/live'
import { useEffect } from 'react'
import { create } from 'zustand'
import { socket } from './socket'

/** A scroll brings many cards into view, and they go to the server in one list. */
const GATHER_MS = 30

const watched: Subject[] = []
let sending: ReturnType<typeof setTimeout> | undefined

/** The server's last word on each subject. It cannot be trusted once the socket has dropped. */
const useChanges = create<Partial<Record<Subject, SubjectChange>>>(() => ({}))

/** A guest needs no socket until this is true. */
export const useHasWatched = create(() => false)

const send = (): void => {
  sending = undefined
  if (socket.connected) socket.emit(WATCH, [...new Set(watched)].slice(-MAX_WATCHED))
}
const sendSoon = (): void => void (sending ??= setTimeout(send, GATHER_MS))

socket
  .on('connect', send)
  .on('disconnect', () => useChanges.setState({}, true))
  .on(SUBJECT_CHANGED, (change: SubjectChange) => useChanges.setState({ [change.subject]: change }))

/** Follows a subject for as long as the component is mounted, and returns its latest change. */
export const useWatch = (subject: Subject | null): SubjectChange | undefined => {
  useEffect(() => {
    if (!subject) return
    watched.push(subject)
    useHasWatched.setState(true)
    sendSoon()
    return () => {
      watched.splice(watched.indexOf(subject), 1)
      sendSoon()
    }
  }, [subject])
  return useChanges((changes) => (subject ? changes[subject] : undefined))
}

/** Fetches a query again whenever the subject that it shows changes. */
export const useRefetchOn = (subject: Subject | null, refetch: () => unknown): void => {
  useWatch(subject)
  useEffect(
    () => useChanges.subscribe((now, before) => subject && now[subject] && now[subject] !== before[subject] && refetch()),
    [subject, refetch]
  )
}
