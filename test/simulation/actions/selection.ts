/** A page on the device that matches an SQL condition. Recovered pages are left as they are. */
export function pickPageId({ random }, device, condition = "true") {
  const rows = device.query(
    `select id from documents where is_downloaded and title like 'Page%' and ${condition} order by id`,
  );
  return random.pickItem(rows)?.id;
}

export async function closeEditor(device) {
  await device.editor?.close();
  device.editor = null;
}

/** The device's open editor, sometimes on another page. Null if there is nothing to edit. */
export async function pickEditor(environment, device) {
  const { random } = environment;
  // A reset editor sometimes takes one more edit, as when a keystroke crosses the reset.
  if (random.getBoolean(device.editor?.wasReset ? 0.7 : 0.2)) await closeEditor(device);
  if (!device.editor) {
    const documentId = pickPageId(environment, device, "role <> 'commenter'");
    if (documentId) device.editor = await device.openEditor(documentId);
  }
  return device.editor?.isEditable ? device.editor : null;
}
