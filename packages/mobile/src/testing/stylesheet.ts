// Only Metro compiles the stylesheet.
export {}
