.desktop {
  display: flex;
  align-items: safe center;
  justify-content: safe center;
  gap: 48px;
  min-height: 100%;
  padding: 24px;
  font-size: 13px;

  & iframe {
    flex: none;
    border-radius: 40px;
    box-shadow:
      0 0 0 8px #000,
      0 0 0 10px #4a4a50,
      0 24px 60px rgb(0 0 0 / 35%);
  }

  & aside {
    display: grid;
    flex: 0 1 320px;
    gap: 10px;
  }

  & h1 {
    font:
      20px Inter-SemiBold,
      sans-serif;
  }

  & h2 {
    font-family: Inter-SemiBold, sans-serif;
  }

  & p {
    color: var(--system-secondary-text);
  }

  & section {
    display: grid;
    gap: 5px;
    padding: 12px 14px;
    border-radius: 14px;
    background: var(--system-surface);
  }

  & section > div {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
  }

  & label {
    display: flex;
    align-items: center;
    justify-content: space-between;
  }

  & input,
  & select,
  & button {
    height: 28px;
    padding: 0 8px;
    border: 1px solid var(--system-separator);
    border-radius: 8px;
    background: var(--system-background);
  }

  & input,
  & select {
    width: 60%;
  }

  & button:active {
    opacity: 0.6;
  }
}

@media (max-width: 699px) {
  .desktop aside {
    display: none;
  }
}
