/** Answers the file dialog of the Import screen with `file`: a path, or `{ name, mimeType, buffer }`. */
export async function chooseFile(page, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose a/ }).click();
  await (await fileChooser).setFiles(file);
}
