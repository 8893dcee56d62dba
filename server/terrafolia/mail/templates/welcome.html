{% extends "layout.html" %}
{% block content %}
  <table role="presentation" cellpadding="0" cellspacing="0">
    {% for title, description in text.features %}
      <tr>
        <td valign="top" style="padding: 0 14px 16px 0">
          <div style="width: 36px; border-radius: 18px; background: #DFF7EF; color: #00664F; font-weight: 800; line-height: 36px; text-align: center">{{ loop.index }}</div>
        </td>
        <td style="padding-bottom: 16px">
          <div style="font-weight: 700">{{ title }}</div>
          <div style="color: #585F66; font-size: 15px; line-height: 21px">{{ description }}</div>
        </td>
      </tr>
    {% endfor %}
  </table>
{% endblock %}
