// Browsers already provide every global that the app needs.
export {};
