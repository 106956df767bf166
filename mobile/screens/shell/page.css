/* What the web app's views cannot say for themselves. `--focus` is set from the palette. */
html {
  color-scheme: light dark;
  -webkit-font-smoothing: antialiased;
}

html:lang(ja) {
  line-break: strict;
  word-break: auto-phrase;
}

/* An input's ring goes around its whole box. */
#root :focus-visible,
#root div:has(> :is(input, textarea, select):focus-visible) {
  outline: 2px solid var(--focus);
  outline-offset: 1px;
}

#root [role='tab']:focus-visible,
#root div[tabindex='0']:not([role]):focus-visible {
  outline-offset: -3px;
}

#root :is(input, textarea, select, [role='dialog']):focus-visible {
  outline: none;
}

@media (prefers-reduced-motion: reduce) {
  * {
    transition: none !important;
  }
}
