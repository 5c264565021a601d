/* The colour variables are the theme's, set by main.ts. */
@import 'leaflet/dist/leaflet.css';

html,
body,
#map {
  height: 100%;
  margin: 0;
}

#map {
  background: var(--card);
  font:
    700 12px/16px system-ui,
    sans-serif;
  outline-offset: -2px;
}

#map.placing {
  cursor: crosshair;
}

#map .leaflet-bar {
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 10px;
}

#map .leaflet-bar a {
  width: 44px;
  height: 44px;
  font:
    24px/42px system-ui,
    sans-serif;
  outline-offset: -2px;
}

.attribution {
  position: absolute;
  z-index: 1000;
  right: 0;
  bottom: 0;
  padding: 2px 12px 2px 8px;
  border-top-left-radius: 8px;
  background: var(--page);
  color: var(--quiet);
  font-size: 11px;
  font-weight: 400;
}

.attribution:empty {
  display: none;
}

.name {
  position: absolute;
  transform: translate(-50%, -50%);
  color: var(--quiet);
  white-space: nowrap;
  padding: 0 5px;
  border-radius: 5px;
  background: var(--page);
}

/* A label above a drop, whose tip is at the place. */
.pin {
  --ink: var(--brandStrong);
  position: absolute;
  transform: translate(-50%, -100%);
  min-width: 44px;
  padding: 0 0 32px;
  border: 0;
  background: none;
  font: inherit;
  cursor: pointer;
}

.pin.muted {
  --ink: var(--secondary);
}

.pin:active {
  opacity: 0.7;
}

.placing .pin {
  pointer-events: none;
}

.pin::after {
  content: '';
  position: absolute;
  bottom: 5px;
  left: calc(50% - 12px);
  width: 20px;
  height: 20px;
  transform: rotate(45deg);
  border: 2px solid var(--page);
  border-radius: 50% 50% 0;
  background: radial-gradient(var(--page) 3.5px, var(--ink) 4.5px);
}

.label {
  display: block;
  max-width: 130px;
  overflow: hidden;
  padding: 3px 8px;
  border-radius: 999px;
  background: var(--ink);
  color: var(--onFill);
  text-overflow: ellipsis;
  white-space: nowrap;
}

.label:empty {
  display: none;
}
