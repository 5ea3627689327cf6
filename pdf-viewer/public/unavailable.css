.unavailable {
  align-items: center;
  justify-content: center;
  padding: 32px 24px 56px;
  border-radius: 32px;
  background: var(--surface);
  text-align: center;
}

.unavailable p {
  max-width: 32ch;
  text-wrap: balance;
}

.illustration {
  display: grid;
  place-items: center;
  width: 184px;
  height: 184px;
  margin-bottom: 12px;
  background: radial-gradient(
    circle,
    var(--accent-tint) 47px,
    transparent 48px 67px,
    var(--divider) 68px,
    transparent 69px 89px,
    var(--divider) 90px,
    transparent 91px
  );
  color: var(--accent);
  font-size: 34px;
}
