// The package exports single icons without types. This is a .ts file that `lucide-icons` imports,
// so that the declaration reaches every workspace that compiles the icons.
declare module "@lucide/icons/icons/*" {
  const icon: import("@lucide/icons").LucideIconData;
  export default icon;
}
