// PENDING: tracker
export {}
