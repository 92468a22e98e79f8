.workbench {
  --bezel: 12px;
  --height: min(844px + 2 * var(--bezel), 100vh - 32px);

  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: clamp(20px, 4vw, 56px);
  padding: 0 20px;
  background: radial-gradient(
      circle at 35% 40%,
      rgb(var(--color-accent) / 0.18),
      transparent 60%
    )
    rgb(var(--color-surface-raised));
}

.workbench-phone,
.workbench-panel {
  box-sizing: border-box;
  height: var(--height);
}

.workbench-phone {
  flex: none;
  padding: var(--bezel);
  border-radius: 58px;
  background: #050608;
  box-shadow: inset 0 0 0 2px #4a505c, 0 24px 60px rgb(0 0 0 / 0.35);
}

.workbench-phone iframe {
  display: block;
  width: 390px;
  height: 100%;
  border: 0;
  border-radius: 46px;
}

.workbench-panel {
  display: flex;
  flex: 0 1 460px;
  flex-direction: column;
  overflow: hidden;
  border: 1px solid rgb(var(--color-border));
  border-radius: 24px;
  background: rgb(var(--color-background));
}

.workbench-panel header {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 16px 20px;
  border-bottom: 1px solid rgb(var(--color-border));
}

.workbench-panel header h1 {
  flex: 1;
  margin: 0;
  font-size: 20px;
  font-weight: 800;
}

.workbench-panel header a {
  color: rgb(var(--color-accent-foreground));
  font-size: 13px;
  font-weight: 700;
  text-decoration: none;
}
