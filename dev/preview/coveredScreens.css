/*
 * On a phone, a covered screen keeps its layout. In a browser the stack navigator gives it
 * `display: none`, so a list measures its rows as empty and mounts all of them.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
