{% extends "layout.html" %}
{% block content %}
  <div style="padding: 20px 0; border-radius: 16px; background: #DFF7EF; color: #00664F; font-size: 36px; line-height: 44px; font-weight: 800; letter-spacing: 8px; text-align: center">{{ code }}</div>
  <p style="margin: 12px 0 0; color: #585F66; font-size: 14px; text-align: center">{{ text.validity }}</p>
{% endblock %}
