/** Returns a response's `status` and its error `code`, which is undefined for a success. */
export async function readError(pendingResponse) {
  const { status, body } = await pendingResponse;
  return { status, code: body.error?.code };
}

export function listIds(records) {
  return records.map((record) => record.id);
}
