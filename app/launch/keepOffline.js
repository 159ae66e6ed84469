// A phone holds the app and its data already. The web twin has to ask for that.
export function keepOffline() {}
