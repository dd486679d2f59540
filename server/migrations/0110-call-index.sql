-- The rep performance report counts a period's calls without reading its other activities.
CREATE INDEX activities_calls ON activities (workspace_id, at) INCLUDE (by_member_id)
  WHERE kind = 'call';
