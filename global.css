@tailwind base;
@tailwind components;
@tailwind utilities;

/* These rules have no class selector, so they apply in browsers only. */
@layer base {
  :focus-visible {
    outline: 2px solid theme('colors.primary-bright');
    outline-offset: 2px;
  }

  /* A mouse needs a scrollbar to move a horizontal strip. */
  @media (pointer: fine) {
    div {
      scrollbar-width: thin !important;
      scrollbar-color: theme('colors.inactive') transparent;
    }
  }
}
