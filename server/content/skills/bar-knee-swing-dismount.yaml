name: Knee-swing dismount (penny drop)
japaneseName: 両膝掛け振動下り
japaneseReading: りょうひざかけしんどうおり
taskGroup: backward-leg-circles
position: 4
stage: elementary-5-6
preparatorySkillIds: [bar-knee-hang-handstand-dismount, bar-knee-hang-swing]
explanation: >-
  In a penny drop you swing by your knees and land on your feet, with no hands at all. Build the
  swing by reaching and curling with your arms and head. Wait for the end of a big swing, when
  your chest faces the mat and is nearly as high as the bar. For a moment you feel light. Only
  then open your knees and pull them underneath you. Keep your chest up, watch the mat and bend
  your legs to land.
keyPoints:
  - text: Pump with your arms and head, knees hooked tight.
    keyframe: reach
  - text: Wait until your chest faces the mat at bar height.
    keyframe: chest high
  - text: Unhook at the very top and pull your feet under you.
    keyframe: feet under
  - text: Land on both feet with your arms in front.
    keyframe: landing
feelCues: [Wait for the light moment, 'Chest high, then unhook', 'Swing, swing, stand']
commonMistakes:
  - symptom: You unhook too early and come down on hands and knees.
    correction: Count the swings aloud with your coach and let go only at the top.
    remedialSkillId: bar-knee-hang-handstand-dismount
  - symptom: Your swing stays too low for your feet to get underneath.
    correction: Stay hooked on, and throw your arms further in time with each swing.
    remedialSkillId: bar-knee-hang-swing
safetyNote: "Never try this alone: you need a thick mat and your coach's hands ready. If the swing is small, stay hooked, let it die away and take the bar in both hands."
requiresInstructor: true
quiz:
  - prompt: What builds the swing for a penny drop?
    options: [Your arms and head, Your feet and ankles, Your knees]
    correctIndex: 0
    reason: Your legs are busy holding on, so your top half does the work.
  - prompt: How high should your chest be before you unhook?
    options: [Just off the mat, Halfway up to the bar, About bar height]
    correctIndex: 2
    reason: That height gives your feet time to come underneath.
  - prompt: What does your chest face when you unhook?
    options: [The ceiling, The mat, The far wall]
    correctIndex: 1
    reason: At the other end of the swing you would fall on your back.
  - prompt: Your swing feels small. What do you do?
    options: [Keep your knees hooked, Unhook a little sooner, Unhook just one of your legs]
    correctIndex: 0
    reason: Letting go from a low swing would drop you head first.
  - prompt: What do your legs do once they leave the bar?
    options: [Stay stretched behind you, Come quickly under you, Open out wide]
    correctIndex: 1
    reason: Feet below your hips are ready to take the landing.
