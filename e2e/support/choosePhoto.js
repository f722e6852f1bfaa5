/** Presses the Scan tab's photo button and answers the file chooser with `filePath`. */
export async function choosePhoto(page, filePath) {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Scan photos' }).click();
  await (await fileChooserPromise).setFiles(filePath);
}
