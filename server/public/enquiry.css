.brand {
  text-align: center;
}

.honeypot {
  position: absolute;
  left: -9999px;
}

.sent-icon {
  display: block;
  width: 56px;
  height: 56px;
  margin-bottom: 16px;
  padding: 14px;
  border-radius: 50%;
  background: var(--primary);
  fill: none;
  stroke: #ffffff;
  stroke-width: 2.5;
  stroke-linecap: round;
  stroke-linejoin: round;
}

/* In a frame, the surrounding website supplies the name and the background. */
.embedded {
  background: var(--surface);
}

.embedded .header {
  display: none;
}

.embedded .card {
  width: auto;
  margin: 0;
  padding-bottom: 0;
  border: 0;
  box-shadow: none;
}

.embedded .footer {
  padding-bottom: 0;
}
