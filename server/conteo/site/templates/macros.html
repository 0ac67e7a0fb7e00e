{% macro mail_link(address) -%}
<a href="mailto:{{ address }}">{{ address }}</a>
{%- endmacro %}

{% macro store_links(app_id, app_store_url) %}
<div class="links">
  {% if app_store_url %}
  <a href="{{ app_store_url }}">App Store</a>
  {% endif %}
  <a href="https://play.google.com/store/apps/details?id={{ app_id | urlencode }}">Google Play</a>
</div>
{% endmacro %}

{# One row of the app's grid. #}
{% macro bar(beat_count=8, current_count=none, first_count=1, tone="violet") %}
<div class="bar {{ tone }}" aria-hidden="true">
  {% for beat_index in range(beat_count) %}
  {% set count = (first_count - 1 + beat_index) % 8 + 1 %}
  <span class="count-{{ count }}{{ ' current' if count == current_count }}">{{ count }}</span>
  {% endfor %}
</div>
{% endmacro %}

{# Shows static/guide/<name>.png, a 390 x 844 screenshot. #}
{% macro screenshot(name, description) %}
<figure>
  <img src="/static/guide/{{ name }}.png" alt="{{ description }}" width="390" height="844" loading="lazy">
  <figcaption aria-hidden="true">{{ description }}</figcaption>
</figure>
{% endmacro %}
