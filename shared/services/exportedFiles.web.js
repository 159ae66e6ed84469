// A browser downloads snapshots and backups, so the app holds no copy to delete.
export async function deleteExports() {}

export function download(url, name) {
  Object.assign(document.createElement('a'), { href: url, download: name }).click();
}
