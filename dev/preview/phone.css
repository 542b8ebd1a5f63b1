/* Safe-area insets by screen: a small phone, a notched phone, the same in landscape, a tablet. */
:root {
  --inset-top: 20px;
  --inset-bottom: 0px;
  --inset-side: 0px;
}

@media (min-height: 700px) {
  :root {
    --inset-top: 47px;
    --inset-bottom: 34px;
  }
}

@media (orientation: landscape) and (max-height: 500px) {
  :root {
    --inset-top: 0px;
    --inset-bottom: 21px;
    --inset-side: 47px;
  }
}

@media (min-width: 600px) and (min-height: 600px) {
  :root {
    --inset-top: 24px;
    --inset-bottom: 20px;
  }
}

/* A page cannot set env(safe-area-inset-*), so this pads the element that measures those values. */
body > div[style*="safe-area-inset-top"] {
  /* biome-ignore lint/complexity/noImportantStyles: overrides an inline style. */
  padding: var(--inset-top) var(--inset-side) var(--inset-bottom) !important;
}

#root {
  display: flex;
  flex-direction: column;
  overflow: hidden;
}

/* A phone's scroll indicators take no width, and its text fields have no focus ring. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

.system-bars::before,
.system-bars::after {
  position: fixed;
  z-index: 1001;
  pointer-events: none;
}

.system-bars::before {
  content: "9:41";
  top: 0;
  color: white;
  mix-blend-mode: difference;
  left: 12%;
  height: var(--inset-top);
  overflow: hidden;
  font:
    15px / calc(var(--inset-top) + 4px) Inter-SemiBold,
    sans-serif;
}

.system-bars::after {
  content: "";
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: min(5px, var(--inset-bottom));
  border-radius: 3px;
  background: #8e8e93;
}

.system-layer {
  position: fixed;
  inset: 0;
  z-index: 1000;
  display: grid;
  place-content: center;
  background: rgb(0 0 0 / 50%);

  & strong,
  & h2 {
    font-family: Inter-SemiBold, sans-serif;
    font-size: 17px;
    font-weight: normal;
  }

  & button {
    min-width: 72px;
    min-height: 44px;
    color: var(--system-accent);
    font:
      17px Inter-Medium,
      sans-serif;
  }
}

.system-home {
  background: var(--system-background);
  color: var(--system-secondary-text);
}

.system-prompt {
  width: 270px;
  padding-top: 20px;
  border-radius: 16px;
  background: var(--system-surface);
  text-align: center;

  & p {
    padding: 4px 16px 18px;
    color: var(--system-secondary-text);
  }

  & button {
    width: 50%;
    border-top: 1px solid var(--system-separator);
  }
}

.system-picker {
  position: absolute;
  inset: calc(var(--inset-top) + 10px) var(--inset-side) 0;
  display: flex;
  flex-direction: column;
  border-radius: 16px 16px 0 0;
  background: var(--system-surface);

  & header {
    display: flex;
    align-items: center;
    justify-content: space-between;
    padding: 6px 8px;
  }

  & button:disabled {
    opacity: 0.4;
  }

  & section {
    display: grid;
    grid-template-columns: repeat(auto-fill, minmax(92px, 1fr));
    grid-auto-rows: max-content;
    gap: 2px;
    padding-bottom: var(--inset-bottom);
    overflow-y: auto;
  }

  & h2 {
    grid-column: 1 / -1;
    padding: 12px 16px 6px;
  }

  & label {
    position: relative;
    aspect-ratio: 1;
  }

  & img,
  & input {
    position: absolute;
    width: 100%;
    height: 100%;
    object-fit: cover;
  }

  & input {
    appearance: none;
    cursor: pointer;
  }

  & input:checked,
  & input:focus-visible {
    border: 3px solid #0a72e8;
  }

  & span {
    position: absolute;
    right: 8px;
    bottom: 8px;
    width: 24px;
    border-radius: 12px;
    background: #0a72e8;
    color: white;
    font:
      13px / 24px Inter-SemiBold,
      sans-serif;
    text-align: center;
    box-shadow: 0 0 0 1.5px white;
  }
}
