/** Asks for each piece only when the one before has been taken. */
export function streamOf(pieces: AsyncIterator<Uint8Array>): ReadableStream {
  return new ReadableStream({
    async pull(stream): Promise<void> {
      const { done, value } = await pieces.next();
      if (done) stream.close();
      else stream.enqueue(value);
    },
  });
}
