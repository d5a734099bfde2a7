/** The browser writes it straight to the disk, and names it as the server says. */
export async function saveFromServer(path: string): Promise<void> {
  const link = document.createElement("a");
  link.href = path;
  link.download = "";
  link.click();
}
