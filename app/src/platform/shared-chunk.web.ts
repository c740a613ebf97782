/**
 * Loads the modules that several lazy bundles share. The build takes their script out of
 * index.html, since the sign-in screen needs none of them. A development build has no such script.
 */
export async function loadSharedChunk(): Promise<void> {
  const reference = document.querySelector<HTMLMetaElement>('meta[name="shared-chunk"]');
  if (!reference) return;
  await new Promise((resolve, reject) => {
    const script = document.createElement("script");
    script.src = reference.content;
    script.onload = resolve;
    script.onerror = () => reject(new Error(`Loading ${reference.content} failed`));
    document.head.append(script);
  });
  reference.remove();
}
