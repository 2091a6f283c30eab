import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import List, { type ListProps } from './List'
import QueryState, { type QueryStatus } from './QueryState'
import ReloadNotice from './ReloadNotice'
import Spinner from './Spinner'

/** FlashList accepts undefined, but then throws from the timer that reports which rows are in view. */
const NO_ROWS: never[] = []

interface ListQuery extends QueryStatus {
  hasNextPage?: boolean
  isFetchNextPageError?: boolean
  fetchNextPage?: () => unknown
}

interface QueryListProps<Row> extends Omit<ListProps<Row>, 'data'> {
  query: ListQuery
  /** Undefined until the query has answered. */
  rows: Row[] | undefined
  empty: ReactElement
  /** What being offline means here, if more than that the rows are old. */
  offline?: string
}

/** A list of server data, paged or not, with its loading, error and empty states and pull to refresh. */
export default function QueryList<Row>({ query, rows, empty, offline, ...rest }: QueryListProps<Row>): ReactElement {
  const [isPulled, setIsPulled] = useState(false)
  const refresh = async (): Promise<void> => {
    setIsPulled(true)
    await query.refetch()
    setIsPulled(false)
  }

  return (
    <>
      <ReloadNotice query={query} offline={offline} className="mx-4 mt-2" />
      <List
        data={rows ?? NO_ROWS}
        refreshing={isPulled}
        onRefresh={refresh}
        onEndReached={() => query.hasNextPage && !query.isFetching && !query.isFetchNextPageError && query.fetchNextPage?.()}
        onEndReachedThreshold={1}
        ListEmptyComponent={rows ? empty : <QueryState query={query} />}
        ListFooterComponent={
          query.hasNextPage ? (
            <View className="py-4">
              {query.isFetchNextPageError ? (
                <QueryState query={{ ...query, refetch: () => query.fetchNextPage?.() }} />
              ) : (
                query.isFetching && <Spinner />
              )}
            </View>
          ) : null
        }
        {...rest}
      />
    </>
  )
}
