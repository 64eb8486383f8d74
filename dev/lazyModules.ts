// The native runtime requests an `import()` bundle even if the module is loaded, so only the web twin imports any.
export {};
