// A browser downloads its snapshot, so the app holds no copy to delete.
export async function deleteSnapshots() {}
